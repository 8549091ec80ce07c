<resources>
    <string name="app_name">Sijil</string>
</resources>

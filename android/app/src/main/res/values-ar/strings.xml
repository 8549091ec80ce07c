<resources>
    <string name="app_name">سِجِل</string>
</resources>

<!-- From the dark theme in src/constants/palette.json. -->
<resources>
    <color name="background">#040B11</color>
    <color name="primary_text">#5AB0F5</color>
</resources>

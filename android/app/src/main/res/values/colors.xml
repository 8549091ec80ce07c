<!-- From the light theme in src/constants/palette.json. -->
<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#006EC2</color>
    <color name="primary_text">#006EC2</color>
</resources>

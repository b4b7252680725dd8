<resources>
    <!-- Same values as lightColors in src/theme/colors.js. -->
    <color name="app_background">#FFFFFF</color>
    <color name="app_accent_text">#7A6200</color>
</resources>

<resources>
    <!-- Same values as darkColors in src/theme/colors.js. -->
    <color name="app_background">#000000</color>
    <color name="app_accent_text">#FFCC00</color>
</resources>

<resources>
    <string name="app_name" translatable="false">Fairday</string>
</resources>

<resources>
    <string name="app_name">Fairday</string>
</resources>

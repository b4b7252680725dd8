<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the date and time pickers, the text cursor and the selection handles. -->
        <item name="colorAccent">@color/app_accent_text</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- From Android 15, text wraps by glyph bounds, which React Native does not measure. -->
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <!-- Android 12 and later draw the launcher icon; earlier versions draw windowBackground. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/app_background</item>
    </style>
</resources>

<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/app_background</item>
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Some vendors otherwise invert the light theme when the system is dark. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- Text cursors, selection handles and dialog buttons. -->
        <item name="colorAccent">@color/app_primary</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>

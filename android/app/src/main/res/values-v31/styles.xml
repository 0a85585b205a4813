<resources>
    <!-- Android 12 and later draw the icon themselves. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/app_background</item>
    </style>
</resources>

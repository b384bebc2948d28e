<resources>
    <!-- Android 12 draws the launch screen itself: the launcher icon on one colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/background_start</item>
    </style>
</resources>

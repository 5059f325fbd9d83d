<resources>
    <!-- From Android 12 the launch screen is the app's icon on this colour. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenBackground">@color/paper</item>
    </style>
</resources>

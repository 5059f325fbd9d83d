<resources>
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/paper</item>
        <item name="android:windowLightStatusBar">@bool/is_light</item>
        <!-- The app draws its own fields. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>

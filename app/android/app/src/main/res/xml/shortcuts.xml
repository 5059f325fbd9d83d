<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="check-in"
        android:shortcutShortLabel="@string/shortcut_check_in">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="burnouttracker://check-in"
            android:targetClass="app.burnouttracker.MainActivity"
            android:targetPackage="app.burnouttracker" />
    </shortcut>
</shortcuts>

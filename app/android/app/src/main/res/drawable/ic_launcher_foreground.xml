<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <group android:translateX="16" android:translateY="16">
        <path
            android:pathData="M18,36a14,14 0,0 1,28 0M12,36h40M20,45h24"
            android:strokeColor="#FAF6EC"
            android:strokeLineCap="round"
            android:strokeWidth="4" />
    </group>
</vector>

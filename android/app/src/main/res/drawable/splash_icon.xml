<?xml version="1.0" encoding="utf-8"?>
<!-- The logo at 64 dp, as on the app's loading screen, in the system's 288 dp frame. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="112" android:translateY="112">
        <path
            android:pathData="M17.5,31 L12.5,52"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="22" />
        <path
            android:pathData="M51.5,12 L46.5,33"
            android:strokeColor="@color/accent"
            android:strokeLineCap="round"
            android:strokeWidth="22" />
    </group>
</vector>

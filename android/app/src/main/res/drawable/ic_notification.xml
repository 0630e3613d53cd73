<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar uses only this icon's alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="76"
    android:viewportHeight="76">
    <group android:translateX="6" android:translateY="6">
        <path
            android:pathData="M17.5,31 L12.5,52"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="22" />
        <path
            android:pathData="M51.5,12 L46.5,33"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="22" />
    </group>
</vector>

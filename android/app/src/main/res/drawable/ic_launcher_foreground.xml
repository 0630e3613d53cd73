<?xml version="1.0" encoding="utf-8"?>
<!-- The logo inside an adaptive icon's safe zone. A themed icon uses its outline alone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="172"
    android:viewportHeight="172">
    <group android:translateX="54" android:translateY="54">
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

<?xml version="1.0" encoding="utf-8"?>
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item>
        <shape>
            <gradient android:angle="270" android:startColor="@color/header" android:endColor="@color/live_gradient_end" />
        </shape>
    </item>
    <item android:drawable="@drawable/splash_icon" android:gravity="center" />
</layer-list>

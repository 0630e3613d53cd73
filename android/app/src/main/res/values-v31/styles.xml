<resources>

    <!-- Android 12 and newer draw their own launch screen, which takes a plain color. -->
    <style name="AppTheme" parent="BaseTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="android:windowSplashScreenBackground">@color/header</item>
    </style>

</resources>

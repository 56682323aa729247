<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <item name="android:windowBackground">@color/app_background</item>
    <item name="android:statusBarColor">@android:color/transparent</item>
    <item name="android:navigationBarColor">@android:color/transparent</item>
    <item name="colorPrimary">@color/navy</item>
    <!-- Tints the text cursor and the date and time dialogs. -->
    <item name="colorAccent">@color/selected</item>
  </style>

  <style name="Theme.App.SplashScreen" parent="AppTheme">
    <item name="android:windowBackground">@drawable/splash_screen</item>
    <!-- Android 12 and later draw their own launch screen from these. -->
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/navy</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/splash_logo</item>
  </style>
</resources>

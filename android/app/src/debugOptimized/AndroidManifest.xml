<?xml version="1.0" encoding="utf-8"?>
<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

  <!-- React Native's developer overlays and the HTTP connection to Metro. -->
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" />

  <application android:usesCleartextTraffic="true" tools:replace="android:usesCleartextTraffic" />
</manifest>

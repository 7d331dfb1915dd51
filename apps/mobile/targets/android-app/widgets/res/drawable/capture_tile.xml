<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FFFFFF" android:pathData="M8,6a4,4 0,0 1,8 0v5a4,4 0,0 1,-8 0z" />
  <path android:strokeColor="#FFFFFF" android:strokeWidth="1.9" android:strokeLineCap="round"
    android:pathData="M5,11a7,7 0,0 0,14 0M12,18v4M8.5,22h7" />
</vector>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.44"
        android:scaleY="0.44"
        android:translateX="3.86"
        android:translateY="1">
        <path
            android:pathData="M1.5,18.5a17,17 0,0 1,34 0v13a17,17 0,0 1,-34 0z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="2.6" />
        <path
            android:pathData="M13.5,15v20M24.5,15L14,25l10.5,10"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.4" />
    </group>
</vector>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="0.92"
        android:scaleY="0.92"
        android:translateX="36.98"
        android:translateY="31">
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

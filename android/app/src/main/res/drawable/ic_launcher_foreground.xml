<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.04"
        android:scaleY="1.04"
        android:translateX="34.76"
        android:translateY="28">
        <path
            android:pathData="M1.5,18.5a17,17 0,0 1,34 0v13a17,17 0,0 1,-34 0z"
            android:fillColor="#D1AA67"
            android:strokeColor="#111317"
            android:strokeWidth="2.6" />
        <path
            android:pathData="M13.5,15v20M24.5,15L14,25l10.5,10"
            android:strokeColor="#111317"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.4" />
    </group>
</vector>

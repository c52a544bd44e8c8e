<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2"
        android:scaleY="2"
        android:translateX="107"
        android:translateY="94">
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

<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run generate:artwork`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="0" android:translateY="3">
        <path android:fillColor="#FFFFFF" android:pathData="M72.31,57.72 A19.5,19.5 0 1 1 51.80,31.62 A16.6,16.6 0 0 0 72.31,57.72 Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M54.30,42.45 a1.35,1.35 0 0 1 2.7,0 v4.30 a1.35,1.35 0 0 1 -2.7,0 Z M59.20,38.45 a1.35,1.35 0 0 1 2.7,0 v12.30 a1.35,1.35 0 0 1 -2.7,0 Z M64.10,40.70 a1.35,1.35 0 0 1 2.7,0 v7.80 a1.35,1.35 0 0 1 -2.7,0 Z M69.00,43.45 a1.35,1.35 0 0 1 2.7,0 v2.30 a1.35,1.35 0 0 1 -2.7,0 Z" />
    </group>
</vector>

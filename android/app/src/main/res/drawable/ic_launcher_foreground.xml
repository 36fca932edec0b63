<?xml version="1.0" encoding="utf-8"?>
<!-- src/assets/logo.svg, scaled into the safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:scaleX="1.3" android:scaleY="1.3" android:translateX="29" android:translateY="28">
        <path android:fillColor="#FFFFFF" android:pathData="M10,3h15l8,8v23a3,3 0 0 1 -3,3H10a3,3 0 0 1 -3,-3V6a3,3 0 0 1 3,-3Z" />
        <path android:fillColor="#B8C4D0" android:pathData="M25,3l8,8h-6a2,2 0 0 1 -2,-2Z" />
        <path android:strokeColor="@color/navy" android:strokeLineCap="round" android:strokeWidth="2.4" android:pathData="M13.2,15.2H21.8M13.2,30.8H25.8" />
        <path android:fillColor="#F2522E" android:pathData="M5.4,20H27.6a2.4,2.4 0 0 1 2.4,2.4v1.2a2.4,2.4 0 0 1 -2.4,2.4H5.4a2.4,2.4 0 0 1 -2.4,-2.4v-1.2a2.4,2.4 0 0 1 2.4,-2.4Z" />
    </group>
</vector>

<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:name="poles"
        android:fillColor="#C7D2FE"
        android:pathData="M33,46h2v20h-2zM73,46h2v20h-2z" />
    <path
        android:name="base"
        android:fillColor="#E0E7FF"
        android:pathData="M33,68h42v5a4,4 0 0 1 -4,4h-34a4,4 0 0 1 -4,-4z" />
    <path
        android:name="odd_stripes"
        android:fillColor="#4F46E5"
        android:pathData="M34,33h5v12a5,5 0 0 1 -10,0v-7a5,5 0 0 1 5,-5zM49,33h10v12a5,5 0 0 1 -10,0zM69,33h5a5,5 0 0 1 5,5v7a5,5 0 0 1 -10,0z" />
    <path
        android:name="even_stripes"
        android:fillColor="#C7D2FE"
        android:pathData="M39,33h10v12a5,5 0 0 1 -10,0zM59,33h10v12a5,5 0 0 1 -10,0z" />
    <path
        android:name="bowl"
        android:fillColor="#F59E0B"
        android:pathData="M45.5,55.5h17a8.5,8.5 0 0 1 -4.75,7.6v1.9h-7.5v-1.9a8.5,8.5 0 0 1 -4.75,-7.6z" />
    <path
        android:name="counter"
        android:fillColor="#4F46E5"
        android:pathData="M31,65h46a2,2 0 0 1 0,4h-46a2,2 0 0 1 0,-4z" />
</vector>

<?xml version="1.0" encoding="utf-8"?>
<!-- assets/icon/mark.svg, centered in the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="30"
        android:translateY="30">
        <path
            android:pathData="M3 14V8a5 5 0 0 1 5-5h6M34 3h6a5 5 0 0 1 5 5v6M45 34v6a5 5 0 0 1-5 5h-6M14 45H8a5 5 0 0 1-5-5v-6"
            android:strokeColor="#FFB547"
            android:strokeLineCap="round"
            android:strokeWidth="3" />
        <path
            android:fillColor="#D9DCE3"
            android:pathData="M10 24a14 14 0 1 0 28 0a14 14 0 1 0 -28 0z" />
        <path
            android:fillColor="#9AA1AE"
            android:pathData="M15.5 20a4 4 0 1 0 8 0a4 4 0 1 0 -8 0zM25.5 27.5a3 3 0 1 0 6 0a3 3 0 1 0 -6 0zM19.3 30.5a1.7 1.7 0 1 0 3.4 0a1.7 1.7 0 1 0 -3.4 0z" />
    </group>
</vector>

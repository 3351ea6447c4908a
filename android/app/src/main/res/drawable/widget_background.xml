<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="22dp" />
    <gradient
        android:angle="270"
        android:endColor="@color/surface"
        android:startColor="@color/accent_soft" />
</shape>

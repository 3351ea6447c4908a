<?xml version="1.0" encoding="utf-8"?>
<!-- 30 minutes is the shortest update period. The first update after midnight shows the new day. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:description="@string/widget_description"
    android:initialLayout="@layout/widget_placeholder"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewLayout="@layout/widget_placeholder"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="1800000"
    android:widgetCategory="home_screen|not_keyguard" />

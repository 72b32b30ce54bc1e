<?xml version="1.0" encoding="utf-8"?>
<!--
    Resources that are looked up by name, which the shrinker cannot see. This file must not be named
    keep.xml: React Native generates one with that name for the sounds in the JS bundle.
-->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/alarm_*,@raw/focus_tone,@drawable/ic_notification,@drawable/now_playing" />

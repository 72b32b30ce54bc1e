<resources>
    <string name="app_name">Moonlull</string>
    <string name="channel_alarm_morning_birds">Alarm: Morning birds</string>
    <string name="channel_alarm_wind_chimes">Alarm: Wind chimes</string>
    <string name="channel_alarm_music_box">Alarm: Music box</string>
    <string name="channel_alarm_singing_bowl">Alarm: Singing bowl</string>
    <string name="channel_ringing">Alarm controls</string>
    <string name="channel_missed">Missed alarms</string>
    <string name="channel_focus">Focus timer</string>
    <string name="channel_monitor">Baby monitor alerts</string>
</resources>

<resources>
    <color name="app_background">#0b1120</color>
    <color name="app_primary">#5eead4</color>
    <bool name="is_light_theme">false</bool>
</resources>

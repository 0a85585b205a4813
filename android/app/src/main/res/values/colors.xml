<resources>
    <color name="app_background">#fcfae6</color>
    <color name="app_primary">#006b5f</color>
    <color name="ic_launcher_background">#2dd4bf</color>
    <bool name="is_light_theme">true</bool>
</resources>

<resources>
    <color name="ic_launcher_background">#ffe24c</color>
</resources>

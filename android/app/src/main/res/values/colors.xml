<resources>
    <color name="launch_background">#EDE9FE</color>
</resources>

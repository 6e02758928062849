<resources>
    <color name="launch_background">#241A5C</color>
</resources>

<resources>
    <style name="BaseTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Shows until the first screen is drawn over it. -->
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- The app draws its own field, and the stock drawable can crash a TextInput. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
    </style>

    <style name="AppTheme" parent="BaseTheme" />
</resources>

<resources>
    <bool name="stays_upright">true</bool>
</resources>

<resources>
    <bool name="stays_upright">false</bool>
</resources>

<resources>
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed">false</item>
        <!-- From Android 12 the system draws the launcher icon on this color as the launch screen. -->
        <item name="android:windowBackground">@color/navy</item>
    </style>
</resources>

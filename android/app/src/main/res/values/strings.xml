<resources>
    <string name="app_name">Curashift</string>
</resources>

<resources>
    <string name="app_name">Larkway</string>
</resources>

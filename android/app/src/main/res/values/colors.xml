<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#FFFFFF</color>
    <color name="accent">#D1AA67</color>
    <color name="launcher_background">#303237</color>
</resources>

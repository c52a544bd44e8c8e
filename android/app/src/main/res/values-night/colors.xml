<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#171A20</color>
</resources>

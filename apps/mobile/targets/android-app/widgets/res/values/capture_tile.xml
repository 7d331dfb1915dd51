<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="capture_tile">Record a bit</string>
</resources>

<?xml version="1.0" encoding="utf-8"?>
<!-- HTTP actions call hosts that the owner enters, often on a home network without TLS. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>

# Copy to secrets.yaml. One image serves every hub of one server.
gateway_host: hubs.example.com
gateway_port: 8883
# The root that the gateway's certificate chains to. Replacing it means flashing every hub again.
gateway_root_certificate: |
  -----BEGIN CERTIFICATE-----
  ...
  -----END CERTIFICATE-----

# esphome -s board seeed-xiao-ir-mate run firmware/hub.yaml
# `board` names a file in boards/. See docs/hubs.md.
packages:
  board: !include boards/${board}.yaml

esphome:
  name: hearthbeam
  name_add_mac_suffix: true
  min_version: 2026.12.3
  project:
    name: hearthbeam.hub
    version: 1.0.0

esp32:
  framework:
    type: esp-idf

external_components:
  - source: components

logger:
  # DEBUG prints the Wi-Fi password.
  level: INFO

# Enables Wi-Fi and then either Bluetooth or MQTT, so that Bluetooth and TLS never share the heap.
hearthbeam:
  id: hub

wifi:
  enable_on_boot: false
  # This timeout counts from boot, so a new hub that had been powered for longer would reboot on
  # receiving its Wi-Fi settings. In service mode, mqtt's reboot_timeout covers a lost network.
  reboot_timeout: 0s

esp32_ble:
  enable_on_boot: false
  # LE Secure Connections without bonding: a reset hub leaves no stale key on the phone.
  io_capability: none
  auth_req_mode: sc_only
  min_key_size: 16
  max_key_size: 16

esp32_ble_server:
  manufacturer: Hearthbeam
  max_clients: 1
  pairing_enabled: true

improv_ble:
  authorizer: hub_button
  authorized_duration: 5min
  status_indicator: pairing_indicator
  on_provisioned:
    - lambda: id(hub).finish_pairing();

mqtt:
  broker: !secret gateway_host
  port: !secret gateway_port
  certificate_authority: !secret gateway_root_certificate
  enable_on_boot: false
  # A persistent session would replay stale commands after a reconnection.
  clean_session: true
  keepalive: 30s
  max_payload_size: 8192
  # The gateway disconnects a client that publishes outside its own topics.
  topic_prefix: null
  discovery: false
  discover_ip: false

binary_sensor:
  - platform: gpio
    id: hub_button
    pin: ${button_pin}
    filters:
      - delayed_on_off: 30ms
    # These act on release: a button on a strapping pin that is held during a reboot starts the bootloader.
    on_click:
      - min_length: 3s
        max_length: 9999ms
        then:
          - lambda: id(hub).reboot_into_pairing();
      - min_length: 10s
        max_length: 60s
        then:
          - lambda: id(hub).erase_and_reboot();

remote_transmitter:
  pin: ${transmitter_pin}
  carrier_duty_percent: 50%
  # The ack must follow the end of the frame.
  non_blocking: false

remote_receiver:
  pin:
    number: ${receiver_pin}
    inverted: true
  # The defaults split or truncate air-conditioner frames.
  idle: 60ms
  clock_resolution: 500000
  receive_symbols: 512
  rmt_symbols: ${receiver_rmt_symbols}

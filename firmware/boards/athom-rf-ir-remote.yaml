substitutions:
  transmitter_pin: GPIO25
  receiver_pin: GPIO33
  # All the RMT memory that the transmitter leaves. This chip captures no more than fits in it.
  receiver_rmt_symbols: 448
  button_pin:
    number: GPIO0
    inverted: true
    ignore_strapping_warning: true

esp32:
  variant: esp32
  flash_size: 8MB

output:
  - platform: gpio
    id: pairing_indicator
    pin: GPIO27

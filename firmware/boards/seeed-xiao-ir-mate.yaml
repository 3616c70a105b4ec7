substitutions:
  transmitter_pin: GPIO3
  receiver_pin: GPIO4
  receiver_rmt_symbols: 96
  # The touch pad.
  button_pin:
    number: GPIO5
    mode: INPUT_PULLDOWN

esp32:
  variant: esp32c3
  flash_size: 4MB

light:
  - platform: esp32_rmt_led_strip
    id: status_light
    pin: GPIO7
    chipset: WS2812
    channel_colors: GRB
    num_leds: 1
    rmt_symbols: 48
    default_transition_length: 0s

output:
  - platform: template
    id: pairing_indicator
    type: binary
    write_action:
      - light.control:
          id: status_light
          state: !lambda return state;

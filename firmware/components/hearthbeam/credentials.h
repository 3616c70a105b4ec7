#pragma once

#include <array>
#include <cstdint>

namespace esphome::hearthbeam {

/// Stored in flash byte for byte: a new layout needs a new preference key in hub.h.
struct Credentials {
  std::array<uint8_t, 16> hub_id;
  std::array<uint8_t, 32> secret;
};

}  // namespace esphome::hearthbeam

#pragma once

// The hub's decisions. This header uses only the standard library, so that
// `npm run test:firmware` can compile it for the host.

#include <algorithm>
#include <cstdint>
#include <deque>
#include <numeric>
#include <optional>
#include <string>
#include <string_view>
#include <vector>

namespace hub_logic {

constexpr size_t MAX_ID_LENGTH = 40;
constexpr size_t RECENT_ID_COUNT = 16;
constexpr size_t MAX_TIMING_COUNT = 1024;
constexpr uint64_t MAX_FRAME_DURATION_US = 2'000'000;
constexpr uint32_t MIN_CARRIER_HZ = 30'000;
constexpr uint32_t MAX_CARRIER_HZ = 60'000;

constexpr size_t MIN_CAPTURE_TIMING_COUNT = 3;
constexpr uint32_t ECHO_WINDOW_MS = 300;
constexpr uint32_t RATE_WINDOW_MS = 1000;
constexpr size_t MAX_CAPTURES_PER_WINDOW = 5;

constexpr size_t NETWORK_PAGE_SIZE = 20;
constexpr size_t MAX_NETWORK_LIST_SIZE = 1000;

/// A parsed `cmd` message. A field that is missing or of the wrong type is empty or 0.
struct Command {
  std::string id;
  std::string op;
  std::optional<uint32_t> exp;
  uint32_t hz{0};
  std::vector<uint32_t> us;
};

enum class Outcome { IGNORE, DUPLICATE, EXPIRED, INVALID, SEND, RESTART, RESET };

inline bool is_valid_frame(const Command &command) {
  const auto &us = command.us;
  return command.hz >= MIN_CARRIER_HZ && command.hz <= MAX_CARRIER_HZ && !us.empty() &&
         us.size() <= MAX_TIMING_COUNT && std::ranges::count(us, 0u) == 0 &&
         std::accumulate(us.begin(), us.end(), uint64_t{0}) <= MAX_FRAME_DURATION_US;
}

class CommandFilter {
 public:
  /// Remembers the id of each command that is to be executed.
  Outcome decide_command(const Command &command, uint32_t uptime_ms) {
    if (command.id.empty() || command.id.size() > MAX_ID_LENGTH) return Outcome::IGNORE;
    if (std::ranges::count(recent_ids_, command.id) > 0) return Outcome::DUPLICATE;
    if (!command.exp) return Outcome::INVALID;
    // A signed difference stays correct when the uptime wraps after 49.7 days.
    if (static_cast<int32_t>(uptime_ms - *command.exp) > 0) return Outcome::EXPIRED;

    const Outcome outcome = select_operation_(command);
    if (outcome == Outcome::INVALID) return outcome;
    if (recent_ids_.size() == RECENT_ID_COUNT) recent_ids_.pop_front();
    recent_ids_.push_back(command.id);
    return outcome;
  }

 private:
  static Outcome select_operation_(const Command &command) {
    if (command.op == "restart") return Outcome::RESTART;
    if (command.op == "reset") return Outcome::RESET;
    if (command.op == "send" && is_valid_frame(command)) return Outcome::SEND;
    return Outcome::INVALID;
  }

  std::deque<std::string> recent_ids_;
};

/// Rejects noise, the hub's own echo, and captures above the rate limit.
class CaptureFilter {
 public:
  void record_transmission(uint32_t uptime_ms) { transmitted_at_ = uptime_ms; }

  bool accept_capture(size_t timing_count, uint32_t uptime_ms) {
    if (timing_count < MIN_CAPTURE_TIMING_COUNT) return false;
    if (transmitted_at_ && uptime_ms - *transmitted_at_ < ECHO_WINDOW_MS) return false;
    if (accepted_at_.size() == MAX_CAPTURES_PER_WINDOW) {
      if (uptime_ms - accepted_at_.front() < RATE_WINDOW_MS) return false;
      accepted_at_.pop_front();
    }
    accepted_at_.push_back(uptime_ms);
    return true;
  }

 private:
  std::optional<uint32_t> transmitted_at_;
  std::deque<uint32_t> accepted_at_;
};

/// The value of the Networks characteristic, which is read in pages.
class NetworkList {
 public:
  /// Skips hidden networks, and those that no longer fit.
  void add_network(std::string_view ssid, int8_t rssi, bool is_secured) {
    const uint8_t header[] = {static_cast<uint8_t>(rssi), is_secured,
                              static_cast<uint8_t>(ssid.size())};
    if (ssid.empty() || bytes_.size() + sizeof header + ssid.size() > MAX_NETWORK_LIST_SIZE) return;
    bytes_.insert(bytes_.end(), std::begin(header), std::end(header));
    bytes_.insert(bytes_.end(), ssid.begin(), ssid.end());
  }

  std::vector<uint8_t> get_page(size_t page_index) const {
    const size_t start = std::min(page_index * NETWORK_PAGE_SIZE, bytes_.size());
    const size_t end = std::min(start + NETWORK_PAGE_SIZE, bytes_.size());
    return {bytes_.begin() + start, bytes_.begin() + end};
  }

 private:
  std::vector<uint8_t> bytes_;
};

}  // namespace hub_logic

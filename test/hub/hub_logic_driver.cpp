// Reads one step per line from run-firmware-tests.ts and prints one result per line.

#include <iomanip>
#include <iostream>
#include <sstream>

#include "../../firmware/components/hearthbeam/hub_logic.h"

namespace {

// In the order of hub_logic::Outcome.
const char *const OUTCOME_NAMES[] = {"ignore", "duplicate", "expired", "invalid",
                                     "send",   "restart",   "reset"};

template <typename Value>
Value read_value(std::istream &fields) {
  Value value{};
  fields >> value;
  return value;
}

hub_logic::Command read_command(std::istream &fields) {
  hub_logic::Command command;
  fields >> std::quoted(command.id) >> std::quoted(command.op);
  if (const auto exp = read_value<int64_t>(fields); exp >= 0) command.exp = exp;
  fields >> command.hz;
  for (uint32_t timing; fields >> timing;) command.us.push_back(timing);
  return command;
}

}  // namespace

int main() {
  hub_logic::CommandFilter command_filter;
  hub_logic::CaptureFilter capture_filter;
  hub_logic::NetworkList network_list;

  for (std::string line; std::getline(std::cin, line); std::cout << '\n') {
    std::istringstream fields(line);
    const auto kind = read_value<std::string>(fields);
    if (kind == "command") {
      const auto uptime_ms = read_value<uint32_t>(fields);
      const auto outcome = command_filter.decide_command(read_command(fields), uptime_ms);
      std::cout << OUTCOME_NAMES[static_cast<int>(outcome)];
    } else if (kind == "capture") {
      const auto uptime_ms = read_value<uint32_t>(fields);
      const auto timing_count = read_value<size_t>(fields);
      std::cout << (capture_filter.accept_capture(timing_count, uptime_ms) ? "publish" : "drop");
    } else if (kind == "transmission") {
      capture_filter.record_transmission(read_value<uint32_t>(fields));
      std::cout << "recorded";
    } else if (kind == "network") {
      std::string ssid;
      fields >> std::quoted(ssid);
      const auto rssi = read_value<int>(fields);
      network_list.add_network(ssid, rssi, read_value<bool>(fields));
    } else if (kind == "page") {
      for (const int byte : network_list.get_page(read_value<size_t>(fields))) {
        std::cout << std::hex << std::setw(2) << std::setfill('0') << byte;
      }
    }
  }
}

#pragma once

#include <cstdlib>
#include <functional>

#include "credentials.h"
#include "esphome/components/json/json_util.h"
#include "esphome/components/mqtt/mqtt_client.h"
#include "esphome/components/remote_transmitter/remote_transmitter.h"
#include "esphome/core/alloc_helpers.h"
#include "esphome/core/hal.h"
#include "hub_logic.h"

namespace esphome::hearthbeam {

using Transmitter = remote_transmitter::RemoteTransmitterComponent;

/// The MQTT side of docs/hub-protocol.md.
class ServiceMode {
 public:
  ServiceMode(Transmitter *transmitter, std::function<void()> on_restart,
              std::function<void()> on_reset)
      : transmitter_(transmitter),
        on_restart_(std::move(on_restart)),
        on_reset_(std::move(on_reset)) {}

  void start(const Credentials &credentials) {
    const std::string hub_id = format_hex(credentials.hub_id);
    topic_prefix_ = "hub/" + hub_id + "/";

    // The client keeps the credentials of its first connection attempt, so enable() comes last.
    auto *client = mqtt::global_mqtt_client;
    client->set_client_id(hub_id);
    client->set_username(hub_id);
    client->set_password(format_hex(credentials.secret));
    client->subscribe(topic_prefix_ + "cmd",
                      [this](StringRef, StringRef payload) { handle_command_(payload); });
    // Called after the client has sent its subscriptions.
    client->set_on_connect([this](bool) { publish_heartbeat(); });
    client->enable();
  }

  void publish_heartbeat() {
    JsonDocument body;
    body["up"] = millis();
    body["fw"] = ESPHOME_PROJECT_VERSION;
    publish_("beat", body);
  }

  void handle_capture(const remote_base::RemoteReceiveData &capture) {
    // The receiver appends its idle time as a last space.
    const size_t timing_count = capture.size() - 1;
    if (!capture_filter_.accept_capture(timing_count, millis())) return;
    JsonDocument body;
    body["up"] = millis();
    JsonArray timings = body["us"].to<JsonArray>();
    for (size_t index = 0; index < timing_count; index++) timings.add(std::abs(capture[index]));
    publish_("heard", body);
  }

 private:
  static hub_logic::Command parse_command_(StringRef payload) {
    const JsonDocument body =
        json::parse_json(reinterpret_cast<const uint8_t *>(payload.c_str()), payload.size());
    hub_logic::Command command;
    command.id = body["id"] | "";
    command.op = body["op"] | "";
    if (body["exp"].is<uint32_t>()) command.exp = body["exp"].as<uint32_t>();
    command.hz = body["hz"] | uint32_t{0};
    for (JsonVariantConst timing : body["us"].as<JsonArrayConst>()) {
      command.us.push_back(timing | uint32_t{0});
    }
    return command;
  }

  void handle_command_(StringRef payload) {
    using hub_logic::Outcome;
    const hub_logic::Command command = parse_command_(payload);
    switch (command_filter_.decide_command(command, millis())) {
      case Outcome::IGNORE:
        return;
      case Outcome::DUPLICATE:
        return publish_ack_(command, "duplicate");
      case Outcome::EXPIRED:
        return publish_ack_(command, "expired");
      case Outcome::INVALID:
        return publish_ack_(command, "invalid");
      case Outcome::SEND:
        return publish_ack_(command, transmit_frame_(command) ? "ok" : "tx_failed");
      case Outcome::RESTART:
        publish_ack_(command, "ok");
        return on_restart_();
      case Outcome::RESET:
        publish_ack_(command, "ok");
        return on_reset_();
    }
  }

  /// Blocks until the frame has ended, and returns whether the driver sent it.
  bool transmit_frame_(const hub_logic::Command &command) {
    auto call = transmitter_->transmit();
    auto *frame = call.get_data();
    frame->set_carrier_frequency(command.hz);
    for (size_t index = 0; index < command.us.size(); index++) {
      if (index % 2 == 0) {
        frame->mark(command.us[index]);
      } else {
        frame->space(command.us[index]);
      }
    }
    call.perform();
    capture_filter_.record_transmission(millis());
    return !transmitter_->is_failed() && !transmitter_->status_has_warning();
  }

  void publish_ack_(const hub_logic::Command &command, const char *result) {
    JsonDocument body;
    body["id"] = command.id;
    body["result"] = result;
    publish_("ack", body);
  }

  // The client's publish_json() truncates at 5,120 bytes, which a long capture can exceed.
  void publish_(const char *topic, const JsonDocument &body) {
    if (body.overflowed()) return;
    std::string payload;
    serializeJson(body, payload);
    mqtt::global_mqtt_client->publish(topic_prefix_ + topic, payload);
  }

  Transmitter *transmitter_;
  std::function<void()> on_restart_;
  std::function<void()> on_reset_;
  std::string topic_prefix_;
  hub_logic::CommandFilter command_filter_;
  hub_logic::CaptureFilter capture_filter_;
};

}  // namespace esphome::hearthbeam

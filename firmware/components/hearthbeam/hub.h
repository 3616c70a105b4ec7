#pragma once

#include "credentials.h"
#include "esphome/core/application.h"
#include "esphome/core/component.h"
#include "esphome/core/preferences.h"
#include "pairing_mode.h"
#include "service_mode.h"

namespace esphome::hearthbeam {

/// Owns the stored credentials and runs one mode per boot: pairing or service.
class Hub final : public Component, public remote_base::RemoteReceiverListener {
 public:
  explicit Hub(Transmitter *transmitter) : transmitter_(transmitter) {}

  float get_setup_priority() const override { return setup_priority::LATE; }

  void setup() override {
    stored_credentials_ = global_preferences->make_preference<Credentials>(
        fnv1_hash("hearthbeam.credentials.v1"), true);
    stored_pairing_request_ =
        global_preferences->make_preference<bool>(fnv1_hash("hearthbeam.pairing.v1"), true);
    Credentials credentials{};
    const bool is_claimed = stored_credentials_.load(&credentials);
    bool is_pairing_requested = false;
    stored_pairing_request_.load(&is_pairing_requested);
    if (is_pairing_requested) save_pairing_request_(false);

    wifi::global_wifi_component->enable();
    if (is_claimed && !is_pairing_requested) {
      start_service_(credentials);
      return;
    }
    pairing_.emplace().start();
    if (is_claimed) set_timeout(PAIRING_TIMEOUT_MS, [] { App.safe_reboot(); });
  }

  /// Without a claim, only the Wi-Fi network has changed and the stored credentials stay.
  void finish_pairing() {
    if (!pairing_) return;
    if (const auto claim = pairing_->get_claim()) {
      stored_credentials_.save(&*claim);
      global_preferences->sync();
    }
    schedule_reboot_();
  }

  void reboot_into_pairing() {
    save_pairing_request_(true);
    App.safe_reboot();
  }

  void erase_and_reboot() {
    global_preferences->reset();
    App.safe_reboot();
  }

  bool on_receive(remote_base::RemoteReceiveData capture) override {
    if (service_) service_->handle_capture(capture);
    return true;
  }

  void gatts_event_handler(esp_gatts_cb_event_t event, esp_gatt_if_t,
                           esp_ble_gatts_cb_param_t *param) {
    if (!pairing_) return;
    if (event == ESP_GATTS_CONNECT_EVT) pairing_->handle_connect(param->connect.remote_bda);
    // Improv keeps its authorization and any half-written frame for the next connection.
    if (event == ESP_GATTS_DISCONNECT_EVT && pairing_->is_authorized()) reboot_into_pairing();
  }

  void gap_event_handler(esp_gap_ble_cb_event_t event, esp_ble_gap_cb_param_t *param) {
    if (pairing_ && event == ESP_GAP_BLE_AUTH_CMPL_EVT) {
      pairing_->handle_authentication(param->ble_security.auth_cmpl);
    }
  }

 private:
  static constexpr uint32_t HEARTBEAT_INTERVAL_MS = 30'000;
  static constexpr uint32_t PAIRING_TIMEOUT_MS = 10 * 60'000;
  /// Time for the last ack or Bluetooth notification to be delivered.
  static constexpr uint32_t REBOOT_DELAY_MS = 2000;

  void start_service_(const Credentials &credentials) {
    const auto on_restart = [this] { schedule_reboot_(); };
    const auto on_reset = [this] { set_timeout(REBOOT_DELAY_MS, [this] { erase_and_reboot(); }); };
    service_.emplace(transmitter_, on_restart, on_reset).start(credentials);
    set_interval(HEARTBEAT_INTERVAL_MS, [this] { service_->publish_heartbeat(); });
  }

  void schedule_reboot_() {
    set_timeout(REBOOT_DELAY_MS, [] { App.safe_reboot(); });
  }

  void save_pairing_request_(bool is_requested) {
    stored_pairing_request_.save(&is_requested);
    global_preferences->sync();
  }

  Transmitter *transmitter_;
  ESPPreferenceObject stored_credentials_;
  ESPPreferenceObject stored_pairing_request_;
  std::optional<PairingMode> pairing_;
  std::optional<ServiceMode> service_;
};

}  // namespace esphome::hearthbeam

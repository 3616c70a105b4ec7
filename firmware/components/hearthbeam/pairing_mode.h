#pragma once

#include <esp_gap_ble_api.h>
#include <esp_wifi.h>

#include "credentials.h"
#include "esphome/components/esp32_ble_server/ble_server.h"
#include "esphome/components/improv_ble/improv_ble_component.h"
#include "esphome/components/sha256/sha256.h"
#include "esphome/components/wifi/wifi_component.h"
#include "esphome/core/alloc_helpers.h"
#include "esphome/core/helpers.h"
#include "hub_logic.h"

namespace esphome::hearthbeam {

/// The claim service and link encryption. ESPHome's Improv service receives the Wi-Fi settings.
class PairingMode {
 public:
  void start() {
    create_claim_service_();
    // Clears memory only, so the saved network survives an abandoned pairing.
    wifi::global_wifi_component->clear_sta();
    // Enabling Wi-Fi starts a scan for the saved SSID alone. The phone would read its result as the
    // whole network list while the requested scan is still running.
    esp_wifi_scan_stop();
    esp32_ble::global_ble->enable();
    improv_ble::global_improv_component->start();
  }

  void handle_connect(esp_bd_addr_t address) {
    set_secure_(false);
    // A claim counts only with Wi-Fi settings from the same connection.
    if (get_improv_state_() < improv::STATE_PROVISIONING) is_claimed_ = false;
    // The random number generator has entropy only while a radio is running.
    if (!has_secret_) generate_secret_();
    esp_ble_set_encryption(address, ESP_BLE_SEC_ENCRYPT_NO_MITM);
  }

  void handle_authentication(esp_ble_auth_cmpl_t &result) {
    // The stack falls back to legacy pairing, whose key a passive listener can recover.
    set_secure_(result.success && (result.auth_mode & ESP_LE_AUTH_REQ_SC_ONLY) != 0);
    if (!is_secure_) esp_ble_gap_disconnect(result.bd_addr);
  }

  /// Whether the latest connection is encrypted and the button has been pressed.
  bool is_authorized() const {
    return is_secure_ && get_improv_state_() == improv::STATE_AUTHORIZED;
  }

  std::optional<Credentials> get_claim() const {
    return is_claimed_ ? std::optional(credentials_) : std::nullopt;
  }

 private:
  using Characteristic = esp32_ble_server::BLECharacteristic;

  static constexpr size_t FINGERPRINT_SIZE = 16;
  static constexpr uint8_t START_SCAN = 255;

  static improv::State get_improv_state_() {
    return improv_ble::global_improv_component->get_improv_state();
  }

  static esp32_ble::ESPBTUUID build_uuid_(int index) {
    return esp32_ble::ESPBTUUID::from_raw("6f1c000" + std::to_string(index) +
                                          "-52a7-4b0e-9d35-8c41e7b2a9d4");
  }

  void create_claim_service_() {
    constexpr auto READ = Characteristic::PROPERTY_READ;
    constexpr auto READ_WRITE = READ | Characteristic::PROPERTY_WRITE;
    // The Bluetooth stack enforces permissions, not properties, and the default allows writes.
    constexpr esp_gatt_perm_t READ_ONLY = ESP_GATT_PERM_READ;
    auto *server = esp32_ble_server::global_ble_server;
    auto *service = server->create_service(build_uuid_(0));
    auto *serial = service->create_characteristic(build_uuid_(1), READ, READ_ONLY);
    fingerprint_ = service->create_characteristic(build_uuid_(2), READ, READ_ONLY);
    claim_ = service->create_characteristic(build_uuid_(3), READ_WRITE);
    networks_ = service->create_characteristic(build_uuid_(4), READ_WRITE);
    secure_ = service->create_characteristic(build_uuid_(5), READ, READ_ONLY);

    std::array<uint8_t, 6> mac;
    get_mac_address_raw(mac.data());
    serial->set_value(mac.data(), mac.size());
    claim_->on_write([this](std::span<const uint8_t> value, uint16_t) { write_claim_(value); });
    networks_->on_write(
        [this](std::span<const uint8_t> value, uint16_t) { write_networks_(value); });
    server->enqueue_start_service(service);
  }

  void generate_secret_() {
    has_secret_ = random_bytes(credentials_.secret.data(), credentials_.secret.size());
    if (!has_secret_) return;
    sha256::SHA256 hash;
    hash.init();
    hash.add(format_hex(credentials_.secret));
    hash.calculate();
    std::array<uint8_t, 32> digest;
    hash.get_bytes(digest.data());
    fingerprint_->set_value(digest.data(), FINGERPRINT_SIZE);
  }

  void set_secure_(bool is_secure) {
    is_secure_ = is_secure;
    secure_->set_value({static_cast<uint8_t>(is_secure)});
  }

  void write_claim_(std::span<const uint8_t> hub_id) {
    const bool is_accepted =
        is_authorized() && has_secret_ && hub_id.size() == credentials_.hub_id.size();
    if (is_accepted) {
      std::ranges::copy(hub_id, credentials_.hub_id.begin());
      is_claimed_ = true;
    }
    claim_->set_value({static_cast<uint8_t>(is_accepted)});
  }

  void write_networks_(std::span<const uint8_t> request) {
    std::vector<uint8_t> page;
    if (is_authorized() && request.size() == 1) {
      if (request[0] == START_SCAN) wifi::global_wifi_component->start_scanning();
      // Page 0 takes a snapshot, so that a scan ending between two reads cannot shift the records.
      if (request[0] == 0) snapshot_networks_();
      page = network_list_.get_page(request[0]);
    }
    networks_->set_value(std::move(page));
  }

  void snapshot_networks_() {
    network_list_ = {};
    for (const auto &network : wifi::global_wifi_component->get_scan_result()) {
      network_list_.add_network(network.get_ssid().c_str(), network.get_rssi(),
                                network.get_with_auth());
    }
  }

  Characteristic *fingerprint_{nullptr};
  Characteristic *claim_{nullptr};
  Characteristic *networks_{nullptr};
  Characteristic *secure_{nullptr};
  Credentials credentials_{};
  hub_logic::NetworkList network_list_;
  bool has_secret_{false};
  bool is_claimed_{false};
  bool is_secure_{false};
};

}  // namespace esphome::hearthbeam
